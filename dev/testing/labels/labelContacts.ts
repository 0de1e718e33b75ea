import type { ContactContent } from '../../../src/domain/contact';
import { createMethodContent, MethodContent } from '../../../src/domain/method';

export const AUSTIN_ADDRESS = {
  street: '47 Alder Street',
  city: 'Austin',
  region: 'TX',
  postcode: '78701',
};

/** Returns a contact whose family name is the last word of `name`. A null `address` gives it none. */
export function createLabelContact(
  name: string,
  address: Partial<MethodContent> | null = AUSTIN_ADDRESS,
  values: Partial<ContactContent> = {},
): Partial<ContactContent> {
  const words = name.split(' ');
  return {
    givenName: words.slice(0, -1).join(' '),
    familyName: words[words.length - 1],
    methods: address ? [createMethodContent('address', address)] : [],
    ...values,
  };
}

type AddressRow = [
  name: string,
  street: string,
  city: string,
  region: string,
  postcode: string,
  country: string,
];

// prettier-ignore
const ADDRESS_ROWS: AddressRow[] = [
  ['Małgorzata Źdźbło', 'ul. Łąkowa 7', 'Łódź', '', '90-562', 'Polska'],
  ['Thị Ngọc Ẩn Nguyễn', '12 Đường Lê Duẩn\nPhường Bến Nghé', 'Hồ Chí Minh', '', '700000', 'Việt Nam'],
  ['Ελένη Παπαδοπούλου', 'Οδός Ερμού 25', 'Αθήνα', '', '105 63', 'Ελλάδα'],
  ['Юлия Щербакова', 'ул. Тверская, д. 7, кв. 12', 'Москва', '', '125009', 'Россия'],
  ['Ґалина Їжакевич', 'вул. Хрещатик, 22', 'Київ', '', '01001', 'Україна'],
  ['Jörg Weiß', 'Königstraße 1x2', 'München', 'Bayern', '80331', 'DE'],
  ['Chloé Bernard', '61 rue Saint-Denis', 'Montréal', 'QC', 'H2X 3K4', 'Canada'],
  ['Sora Kakuu', '桜町1-2-3', '千代田区', '東京都', '100-0001', '日本'],
  ['Maximiliana Theodora Wilhelmina Alexandrina Montgomery Featherstonehaugh-Cholmondeley of the Northern Marches', '9 Yew Walk', 'Bath', '', 'BA1 1LT', 'UK'],
  ['Owen Davies', '82 Alder Street', 'The Municipality of Llanfairpwllgwyngyll and the Surrounding Parishes, Hamlets and Outlying Farms', 'WI', '53703-1234', ''],
  ['Farah Demir', Array.from({ length: 20 }, (_, index) => `Gate ${index + 1}`).join('\n'), 'Chicago', 'IL', '60601', ''],
];

/** Several scripts and countries, one contact that cannot print, and three that are too long. */
export const VARIED_CONTACTS = ADDRESS_ROWS.map(
  ([name, street, city, region, postcode, country]) =>
    createLabelContact(name, { street, city, region, postcode, country }),
);

export function createNumberedContacts(
  count: number,
): Partial<ContactContent>[] {
  return Array.from({ length: count }, (_, index) =>
    createLabelContact(`Member No${String(index + 1).padStart(4, '0')}`),
  );
}
