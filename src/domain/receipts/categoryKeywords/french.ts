import type {CategoryKeywords} from './CategoryKeywords';

export const FRENCH_CATEGORY_KEYWORDS: CategoryKeywords = {
  dining: {
    businesses: 'brasserie, bistrot, crêperie, traiteur',
    items: 'couverts, serveur, pourboire, plat du jour, formule, carafe',
  },
  groceries: {
    businesses: 'supermarché, hypermarché, marché, épicerie, boulangerie, boucherie, primeur',
    items: 'lait, baguette, oeufs, fromage, beurre, bananes, tomates, yaourt',
  },
  coffee: {
    businesses: 'salon de thé, brûlerie, pâtisserie',
    items: 'café crème, allongé, expresso, pain au chocolat',
  },
  transport: {
    businesses: 'station service, autoroutes, stationnement',
    items: 'gazole, sans plomb, carburant, pompe, péage, trajet',
  },
  shopping: {
    businesses: 'librairie, chaussures, vêtements, bricolage, quincaillerie',
    items: 'chemise, robe, veste, chaussettes, taille',
  },
  health: {
    businesses: 'pharmacie, clinique, dentiste, opticien, hôpital',
    items: 'ordonnance, comprimés, sirop, mutuelle',
  },
  travel: {
    businesses: 'auberge de jeunesse, voyages, camping',
    items: 'chambre, nuitée, taxe de séjour, bagage',
  },
  entertainment: {
    businesses: 'musée, opéra',
    items: 'séance, fauteuil, spectacle, plein tarif',
  },
  housing: {
    businesses: 'immobilier, syndic, plomberie',
    items: 'loyer, locataire, bailleur, quittance',
  },
  utilities: {
    businesses: 'électricité, eaux',
    items: 'compteur, consommation, heures creuses',
  },
};
