// Invented people and companies. Phone numbers use 555 and domains use .example.
function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const GIVEN_NAMES = splitWords(`
  Amara Jonas Priya Marcus Chloé Tomás Mei Owen Farah Lucas Nora Kwame Isabel Hana Elliot Zofia Raj Ingrid
  Diego Leila Samuel Yuki Mateo Aisha Henrik Camille Omar Sofia Declan Noor Felix Anika Ruben Maeve Tariq
  Greta Andrés Linh Callum Esther Viktor Imani Theo Marta Idris Elena Hugo Saoirse Kenji Paloma Arjun Freya
  Malik Beatriz Oscar Thandi Emil Rosa Wei Naomi Stefan Carmen Jamal Astrid Nikolai Adaeze Pablo Ruth Sanjay
  Louisa Émile Keiko Dario Willa Yusuf Celia Bruno Tamsin Ivan Odette`);

export const FAMILY_NAMES = splitWords(`
  Abara Åberg Anand Alvarez Atwood Bell Bernard Banerjee Brandt Cabrera Chen Collins Costa Davies Demir Dubois
  Évrard Eriksen Ellison Fischer Frimpong Farrow García Goto Gallagher Hart Hoffman Haddad Ibarra Ivanova Jensen
  Joshi Kowalski Kim Keane Łęcki Larsen Lindqvist Moreau Müller Mensah Murphy Nguyễn Novak Nakamura O’Brien
  Okafor Olsen Patel Petrov Pereira Reyes Rossi Rahman Straßner Santos Sato Sullivan Tanaka Torres Thompson
  Ueda Underwood Vargas Virtanen Walsh Weber Whitaker Yamamoto Yilmaz Young Zhang Zimmermann`);

export const FAMILY_NAME_STARTS = splitWords(`
  Ash Bar Bel Black Bram Cal Carr Cole Dal Dun East Ever Fair Fen Gar Glen Hal Haw Hol Ing Jar Kel Kings Lang
  Lind Mar Mel Mor New Nor Oak Pem Pen Rad Red Rock Sal Shel Stan Thorn Town Up Van Wake West Whit Wood Yard`);

export const FAMILY_NAME_ENDS = splitWords(`
  berg borne bridge brook bury by combe cott croft dale den field ford gate ham hill hurst land ley low man
  mere more ridge shaw son stead ston ton wall ward well wick win worth`);

export const COMPANY_NAMES = splitWords(`
  Northwind Fjord Acme Harbor Greenline Kiln Larch Tidewater Mesa Skyline Orchard Lumen Juniper Copper Summit
  Bluebird Granite Meadow Beacon Cedar Ember Foxglove Lantern Marble Pioneer Quarry Riverbend Saffron Willow`);

export const COMPANY_TRADES = splitWords(`
  Studio Analytics Logistics Dental Cycles Architects Books Legal Clinic Audio Schools Foods Press Labs Travel`);

export const TITLES = [
  'Director',
  'Office manager',
  'Founder',
  'Buyer',
  'Designer',
  'Accountant',
  'Head of sales',
  'Engineer',
];

export const STREET_NAMES = splitWords(`
  Alder Lavaca Maple Harbor Juniper Mission Orchard Prospect Union Walnut Cypress Highland Lake Mill Spruce`);

/** City, region and the first three digits of its postcodes. */
export const CITIES = [
  ['Portland', 'OR', '972'],
  ['Seattle', 'WA', '981'],
  ['Austin', 'TX', '787'],
  ['Denver', 'CO', '802'],
  ['San Diego', 'CA', '921'],
  ['Oakland', 'CA', '946'],
  ['Madison', 'WI', '537'],
  ['Chicago', 'IL', '606'],
  ['Boston', 'MA', '021'],
  ['Albany', 'NY', '122'],
  ['Norfolk', 'VA', '235'],
  ['Tucson', 'AZ', '857'],
  ['Honolulu', 'HI', '968'],
  ['Nashville', 'TN', '372'],
  ['Omaha', 'NE', '681'],
];

export const NOTE_SENTENCES = [
  'Wants the renewal quote split by warehouse.',
  '*Call after 2 pm.*',
  'Met at the spring trade fair and asked for a catalogue.',
  'Prefers e-mail to phone calls.',
  'Invoices go to the accounts team, with the order number in the subject.',
  'Moving to a larger office in the autumn.',
  'Asked whether the discount also applies to repeat orders.',
  'Introduced by a colleague from the rowing club.',
  'Out of the office on Fridays.',
  'Sent the revised proposal and is waiting for the board to approve it.',
  'Vegetarian, so book the café on the corner for lunch meetings.',
  'The last delivery arrived two days late; we refunded the shipping.',
  'Interested in a training day for six people.',
  'Has a new assistant who handles the calendar.',
];
