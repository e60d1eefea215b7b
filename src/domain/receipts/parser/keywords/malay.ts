import type {KeywordTable} from './KeywordTable';

export const MALAY_KEYWORDS: KeywordTable = {
  total: 'jumlah',
  finalTotal: 'jumlah besar, perlu dibayar',
  subtotal: 'jumlah kecil',
  tax: 'cukai',
  discount: 'diskaun',
  rounding: 'pembundaran, pelarasan',
  tendered: 'tunai, bayaran, bayar',
  change: 'baki',
  date: 'tarikh',
  greeting: 'selamat datang ke',
  businessType: 'restoran, kedai, pasar, pasaraya, syarikat, perniagaan, farmasi',
  address: 'jalan, jln, lorong, lrg, taman, tmn, bandar, persiaran, lebuh, kawasan, seksyen',
  boilerplate: 'invois, resit, terima kasih, selamat datang',
  months: `januari, februari, mac, april, mei, jun, julai, ogos, september, oktober, november,
    disember dis`,
};
