import type {CategoryKeywords} from './CategoryKeywords';

export const PORTUGUESE_CATEGORY_KEYWORDS: CategoryKeywords = {
  dining: {
    businesses: 'churrascaria, lanchonete, pizzaria, cervejaria, tasca',
    items: 'garçom, gorjeta, couvert, prato, sobremesa, refeição',
  },
  groceries: {
    businesses: 'mercearia, minimercado, padaria, açougue, talho, hortifruti',
    items: 'leite, pão, ovos, queijo, manteiga, feijão, maçã, iogurte',
  },
  coffee: {
    businesses: 'cafetaria, pastelaria, confeitaria',
    items: 'cafezinho, galão, meia de leite, pastel de nata, pão de queijo',
  },
  transport: {
    businesses: 'auto posto, combustíveis, estacionamento, rodoviária',
    items: 'etanol, sem chumbo, bomba, pedágio, portagem',
  },
  shopping: {
    businesses: 'livraria, sapataria, calçados, vestuário, papelaria',
    items: 'calça, casaco, sapatos, meias, tamanho',
  },
  health: {
    businesses: 'drogaria, ótica, ginásio',
    items: 'receita, utente, xarope, medicamento',
  },
  travel: {
    businesses: 'pousada, viagens, linhas aéreas',
    items: 'diária, hospedagem, noites, voo, bagagem',
  },
  entertainment: {
    businesses: 'museu, boliche',
    items: 'sessão, pipoca, poltrona, espetáculo',
  },
  housing: {
    businesses: 'imobiliária',
    items: 'aluguel, arrendamento, senhorio, locatário',
  },
  utilities: {
    businesses: 'eletricidade, saneamento',
    items: 'leitura anterior, leitura atual, fornecimento',
  },
};
