import type {CategoryKeywords} from './CategoryKeywords';

export const SPANISH_CATEGORY_KEYWORDS: CategoryKeywords = {
  dining: {
    businesses: 'restaurante, taquería, cervecería, asador, mesón, taberna, parrilla',
    items: 'mesa, camarero, mesero, propina, comensales, ración, tapas, postre',
  },
  groceries: {
    businesses: 'supermercado, hipermercado, mercado, abarrotes, frutería, panadería, carnicería',
    items: 'leche, pan, huevos, queso, arroz, aceite, manzanas, plátanos, tomate, yogur',
  },
  coffee: {
    businesses: 'cafetería, churrería',
    items: 'café con leche, cortado, capuchino, tostada, churros',
  },
  transport: {
    businesses: 'gasolinera, estación de servicio, aparcamiento, estacionamiento, autobuses',
    items: 'gasolina, gasóleo, sin plomo, surtidor, peaje, trayecto',
  },
  shopping: {
    businesses: 'moda, zapatería, librería, ferretería, papelería, juguetería',
    items: 'camisa, camiseta, pantalón, vestido, zapatos, talla',
  },
  health: {
    businesses: 'farmacia, clínica, dentista, óptica, gimnasio',
    items: 'receta, paciente, comprimidos, ibuprofeno, jarabe',
  },
  travel: {
    businesses: 'hostal, albergue, aerolíneas, viajes',
    items: 'habitación, noches, alojamiento, vuelo, equipaje',
  },
  entertainment: {
    businesses: 'cine, cines, teatro, museo',
    items: 'butaca, sesión, palomitas, concierto, película',
  },
  housing: {
    businesses: 'inmobiliaria, fontanería',
    items: 'alquiler, inquilino, arrendador, fianza',
  },
  utilities: {
    businesses: 'electricidad, energía, telecomunicaciones',
    items: 'potencia contratada, contador, periodo de facturación, suministro',
  },
};
