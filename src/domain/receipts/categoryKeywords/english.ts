import type {CategoryKeywords} from './CategoryKeywords';

export const ENGLISH_CATEGORY_KEYWORDS: CategoryKeywords = {
  dining: {
    businesses: 'restaurant, grill, diner, bistro, pizza, sushi, burger, noodle, pub, bar',
    items: 'table, server, guests, gratuity, tip, dine in, takeaway, fries, burger, entree',
  },
  groceries: {
    businesses: 'market, supermarket, supercenter, grocery, grocer, foods, mart, bakery, butcher',
    items: 'milk, bread, eggs, cheese, butter, apples, bananas, tomatoes, yogurt, produce',
  },
  coffee: {
    businesses: 'coffee, cafe, espresso, roasters, tea house',
    items: 'latte, cappuccino, espresso, americano, mocha, flat white, croissant, muffin',
  },
  transport: {
    businesses: 'taxi, cab, parking, fuel, petrol, gas station, transit, railway, car wash',
    items: 'unleaded, diesel, pump, gallons, fuel, fare, toll, parking',
  },
  shopping: {
    businesses: 'boutique, clothing, fashion, shoes, books, bookshop, electronics, hardware',
    items: 'shirt, jeans, dress, jacket, shoes, socks, cable, charger',
  },
  health: {
    businesses: 'pharmacy, chemist, drugstore, clinic, dental, hospital, optician, gym, fitness',
    items: 'prescription, rx, patient, tablets, ibuprofen, paracetamol, vitamin',
  },
  travel: {
    businesses: 'hotel, hostel, motel, resort, airlines, airways, travel, car rental',
    items: 'room, nights, check in, flight, baggage, boarding',
  },
  entertainment: {
    businesses: 'cinema, cinemas, theatre, theater, museum, bowling, zoo',
    items: 'admission, screen, seat, popcorn, concert, movie',
  },
  housing: {
    businesses: 'property, lettings, apartments, plumbing',
    items: 'rent, tenant, landlord, lease',
  },
  utilities: {
    businesses: 'electricity, energy, utilities, telecom, broadband, waterworks',
    items: 'kwh, meter reading, billing period, standing charge, broadband',
  },
};
