import type {CategoryKeywords} from './CategoryKeywords';

export const ITALIAN_CATEGORY_KEYWORDS: CategoryKeywords = {
  dining: {
    businesses: 'ristorante, trattoria, osteria, pizzeria',
    items: 'tavolo, coperto, coperti, antipasto, contorno, cameriere',
  },
  groceries: {
    businesses: 'supermercato, ipermercato, mercato, alimentari, panificio, macelleria',
    items: 'pane, uova, formaggio, burro, mele, banane, pomodori, ortofrutta',
  },
  coffee: {
    businesses: 'caffè, caffetteria, pasticceria, torrefazione',
    items: 'macchiato, cornetto, brioche, ristretto',
  },
  transport: {
    businesses: 'stazione di servizio, parcheggio, autostrade, carburanti',
    items: 'benzina, gasolio, senza piombo, pompa, pedaggio, sosta',
  },
  shopping: {
    businesses: 'abbigliamento, calzature, ferramenta, cartoleria',
    items: 'camicia, pantaloni, giacca, scarpe, taglia',
  },
  health: {
    businesses: 'parafarmacia, ambulatorio, ospedale, ottica, palestra',
    items: 'ricetta, farmaco, compresse, sciroppo',
  },
  travel: {
    businesses: 'albergo, ostello, agriturismo, viaggi, autonoleggio',
    items: 'pernottamento, notti, tassa di soggiorno, volo, bagaglio',
  },
  entertainment: {
    businesses: 'multisala, discoteca',
    items: 'ingresso, spettacolo, posto, concerto',
  },
  housing: {
    businesses: 'immobiliare, condominio',
    items: 'affitto, locazione, inquilino',
  },
  utilities: {
    businesses: 'luce e gas, acquedotto',
    items: 'bolletta, contatore, fornitura',
  },
};
