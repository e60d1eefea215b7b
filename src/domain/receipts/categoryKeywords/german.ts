import type {CategoryKeywords} from './CategoryKeywords';

export const GERMAN_CATEGORY_KEYWORDS: CategoryKeywords = {
  dining: {
    businesses: 'gasthaus, gasthof, gaststätte, wirtshaus, brauhaus, imbiss',
    items: 'tisch, trinkgeld, bewirtung, schnitzel, vorspeise, pommes frites',
  },
  groceries: {
    businesses: 'supermarkt, lebensmittel, biomarkt, getränkemarkt, bäckerei, metzgerei',
    items: 'milch, brot, eier, käse, äpfel, bananen, tomaten, joghurt, pfand',
  },
  coffee: {
    businesses: 'kaffee, kaffeehaus, rösterei, konditorei',
    items: 'milchkaffee, filterkaffee, kuchen',
  },
  transport: {
    businesses: 'tankstelle, parkhaus, bahn, verkehrsbetriebe',
    items: 'benzin, super e10, zapfsäule, fahrkarte, fahrpreis, parkgebühr',
  },
  shopping: {
    businesses: 'kaufhaus, modehaus, schuhhaus, buchhandlung, baumarkt',
    items: 'hemd, kleid, jacke, schuhe, socken',
  },
  health: {
    businesses: 'apotheke, praxis, zahnarzt, klinik, optiker',
    items: 'rezept, pzn, tabletten, zuzahlung',
  },
  travel: {
    businesses: 'jugendherberge, reisebüro, autovermietung',
    items: 'übernachtung, zimmer, kurtaxe, flug, gepäck',
  },
  entertainment: {
    businesses: 'kino, oper, freizeitpark',
    items: 'eintritt, saal, reihe, vorstellung, konzert',
  },
  housing: {
    businesses: 'hausverwaltung, immobilien',
    items: 'miete, mieter, nebenkosten, kaution',
  },
  utilities: {
    businesses: 'stadtwerke, energie, wasserwerk',
    items: 'strom, zählerstand, abschlag, arbeitspreis',
  },
};
