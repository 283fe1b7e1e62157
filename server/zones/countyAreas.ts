import type { Area } from './area';

export const TEXAS_FORMOSAN_COUNTIES: Area = {
  states: ['TX'],
  counties: {
    Anderson: '001',
    Angelina: '005',
    Aransas: '007',
    Bexar: '029',
    Brazoria: '039',
    Brazos: '041',
    Cameron: '061',
    Chambers: '071',
    Collin: '085',
    Colorado: '089',
    Comal: '091',
    Dallas: '113',
    Denton: '121',
    'Fort Bend': '157',
    Galveston: '167',
    Gregg: '183',
    Harris: '201',
    Henderson: '213',
    Hidalgo: '215',
    Jefferson: '245',
    Johnson: '251',
    Liberty: '291',
    Nacogdoches: '347',
    Nueces: '355',
    Orange: '361',
    Polk: '373',
    Rockwall: '397',
    Smith: '423',
    Tarrant: '439',
    Travis: '453',
  },
};

export const SOUTH_CAROLINA_FORMOSAN_COUNTIES: Area = {
  states: ['SC'],
  counties: {
    Bamberg: '009',
    Beaufort: '013',
    Berkeley: '015',
    Charleston: '019',
    Colleton: '029',
    Dorchester: '035',
    Lexington: '063',
    Orangeburg: '075',
  },
};

export const GEORGIA_FORMOSAN_COUNTIES: Area = {
  states: ['GA'],
  counties: { Chatham: '051', Cobb: '067', DeKalb: '089', Fulton: '121', Gwinnett: '135' },
};

export const NORTH_CAROLINA_FORMOSAN_COUNTIES: Area = {
  states: ['NC'],
  counties: { Brunswick: '019', Rutherford: '161' },
};

export const TEXAS_COAST: Area = {
  states: ['TX'],
  counties: {
    Aransas: '007',
    Brazoria: '039',
    Calhoun: '057',
    Cameron: '061',
    Chambers: '071',
    Galveston: '167',
    Harris: '201',
    Jackson: '239',
    Jefferson: '245',
    Kenedy: '261',
    Kleberg: '273',
    Matagorda: '321',
    Nueces: '355',
    Orange: '361',
    Refugio: '391',
    'San Patricio': '409',
    Willacy: '489',
  },
};

export const MISSISSIPPI_COAST: Area = {
  states: ['MS'],
  counties: { Hancock: '045', Harrison: '047', Jackson: '059' },
};

export const ALABAMA_COAST: Area = { states: ['AL'], counties: { Baldwin: '003', Mobile: '097' } };

export const GEORGIA_COAST: Area = {
  states: ['GA'],
  counties: {
    Bryan: '029',
    Camden: '039',
    Chatham: '051',
    Glynn: '127',
    Liberty: '179',
    McIntosh: '191',
  },
};

export const SOUTH_CAROLINA_COAST: Area = {
  states: ['SC'],
  counties: {
    Beaufort: '013',
    Berkeley: '015',
    Charleston: '019',
    Colleton: '029',
    Georgetown: '043',
    Horry: '051',
    Jasper: '053',
  },
};

export const NORTH_CAROLINA_COAST: Area = {
  states: ['NC'],
  counties: {
    Brunswick: '019',
    Carteret: '031',
    'New Hanover': '129',
    Onslow: '133',
    Pender: '141',
  },
};

export const ARIZONA_HIGHLANDS: Area = {
  states: ['AZ'],
  counties: { Apache: '001', Coconino: '005', Navajo: '017', Yavapai: '025' },
};
