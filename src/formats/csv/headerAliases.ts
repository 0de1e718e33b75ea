// Header words of Google, Outlook, Thunderbird, LinkedIn and ordinary spreadsheets, in English, German,
// French, Spanish, Italian, Dutch and Portuguese. An alias is folded text without spaces or punctuation.
import type { MethodKind } from '../../domain/method';
import type { MethodPart, SimpleTarget } from './ColumnMapping';

function indexAliases<Value>(entries: [Value, string][]): Map<string, Value> {
  return new Map(
    entries.flatMap(([value, aliases]) =>
      aliases.split(' ').map(alias => [alias, value] as const),
    ),
  );
}

export const TARGETS_BY_ALIAS = indexAliases<SimpleTarget>([
  [
    'givenName',
    'firstname first givenname givennames given forename fname christianname contactfirstname vorname prenom nombre voornaam nome primeironome',
  ],
  [
    'middleName',
    'middlename middle middleinitial additionalname weiterevornamen zweitervorname deuxiemeprenom segundonombre secondonome',
  ],
  [
    'familyName',
    'lastname last familyname surname lname contactlastname nachname familienname nomdefamille apellido apellidos cognome achternaam sobrenome',
  ],
  [
    'fullName',
    'name fullname displayname contact contactname contactperson person customer customername clientname yourname anzeigename nom nomcomplet nomaafficher nombrecompleto naam',
  ],
  [
    'company',
    'company companyname organization organisation organizationname organisationname organization1name org employer business businessname accountname firma firmenname unternehmen societe entreprise empresa organizacion azienda societa bedrijf',
  ],
  [
    'title',
    'title jobtitle position organizationtitle organization1title job role designation fonction poste cargo puesto functie',
  ],
  [
    'birthday',
    'birthday birthdate dateofbirth dob bday born gebdatum geburtstag geburtsdatum anniversaire datedenaissance cumpleanos fechadenacimiento compleanno datadinascita verjaardag geboortedatum datadenascimento',
  ],
  ['birthYear', 'birthyear geburtsjahr'],
  ['birthMonth', 'birthmonth geburtsmonat'],
  [
    'groups',
    'groups group groupmembership labels categories category tags kategorien gruppen gruppe groupes grupos categorias categorie gruppi groepen categorieen',
  ],
  [
    'notes',
    'notes note comments comment remarks memo notizen notiz bemerkungen bemerkung remarques commentaires notas notities opmerkingen',
  ],
  ['richNotes', 'notesformatted'],
  [
    'detail',
    'nameprefix prefix salutation namesuffix suffix anrede photo fileas',
  ],
  // Outlook repeats each e-mail address with its protocol and the contact's name.
  [
    'ignore',
    'emaildisplayname email2displayname email3displayname emailangezeigtername email2angezeigtername email3angezeigtername',
  ],
]);

/** What a club, school or event calls the person of a row, as in "Member" or "Player first name". */
export const PERSON_WORDS = new Set(
  'member player student pupil athlete participant attendee volunteer donor guest client employee mitglied membre adherent socio lid'.split(
    ' ',
  ),
);

/** Header words that name the label of a method. */
export const LABELS_BY_WORD = indexAliases([
  [
    'Home',
    'home personal private privat domicile personnel particular casa thuis',
  ],
  [
    'Work',
    'work business office company geschaftlich dienstlich firma bureau professionnel trabajo ufficio werk',
  ],
  ['Other', 'other weitere weiterer weiteres autre otro altro'],
  ['Mailing', 'mailing postal'],
  ['Billing', 'billing'],
  ['Shipping', 'shipping'],
  ['Assistant', 'assistant assistent'],
]);

/** Header words that name a kind of phone, with or without a word for "phone". */
export const PHONE_LABELS_BY_WORD = indexAliases([
  [
    'Mobile',
    'mobile cell cellular cellphone mobilephone mobil mobilenumber mobileno mob mobiltelefon mobilnummer handynummer handy portable movil celular cellulare mobiel',
  ],
  ['Fax', 'fax telefax telecopie'],
  ['Pager', 'pager'],
  ['Main', 'main haupttelefon'],
  ['Car', 'car autotelefon'],
  ['Radio', 'radio'],
  ['Callback', 'callback ruckmeldung'],
  ['ISDN', 'isdn'],
  ['Telex', 'telex'],
  ['TTY/TDD', 'tty horbehinderte'],
]);

/** Header words that do not change the meaning of a method's column. */
export const FILLER_WORDS = new Set(
  'primary secondary alternate alternative alt additional contact number no nr nummer numero de du di s r e tdd fur value line'.split(
    ' ',
  ),
);

export const METHOD_PARTS_BY_ALIAS = indexAliases<[MethodKind, MethodPart]>([
  [
    ['phone', 'value'],
    'phone phones telephone tel phonenumber landline telefon telefonnummer telefono telefoon telefoonnummer telefone',
  ],
  [
    ['email', 'value'],
    'email emails emailaddr mail emailaddress emailaddresses mailaddress emailadresse emailadres adresseemail adressemessagerie adresseelectronique courriel correo correoelectronico direccioncorreoelectronico',
  ],
  [
    ['url', 'value'],
    'website websites webpage web url homepage webaddress websiteurl webseite siteweb pageweb sitioweb paginaweb sitoweb',
  ],
  [['address', 'value'], 'formatted addressformatted fulladdress'],
  [
    ['address', 'street'],
    'address addr street streetaddress streetname strassehausnr strassehausnummer extendedaddress pobox apartment apt suite strasse adresse anschrift postfach rue direccion calle indirizzo via adres straat endereco',
  ],
  [
    ['address', 'houseNumber'],
    'housenumber houseno streetnumber streetno hausnummer hausnr huisnummer huisnr',
  ],
  [
    ['address', 'city'],
    'city town towncity citytown suburb locality ort stadt wohnort ville ciudad citta plaats woonplaats cidade',
  ],
  [
    ['address', 'region'],
    'state region province prov county stateprovince stateregion depregion bundesland bundeslandkanton provincia provincie',
  ],
  [
    ['address', 'postcode'],
    'zip zipcode postcode postalcode zippostalcode zippostcode plz postleitzahl codepostal codigopostal cap cep',
  ],
  [
    ['address', 'country'],
    'country countryregion land landregion pays paysregion pais paese',
  ],
]);

/** The last word of a header that describes the method that its other words name. */
export const PARTS_BY_SUFFIX = indexAliases<MethodPart>([
  ['label', 'label type typ'],
  ['preferred', 'preferred'],
]);

/** What Outlook writes in a column that the user never filled, by the alias of its header. */
export const PLACEHOLDERS_BY_ALIAS = indexAliases([
  [/^(Unspecified|Keine Angabe)$/i, 'gender geschlecht'],
  [/^Normal$/i, 'priority sensitivity prioritat vertraulichkeit'],
  [/^(False|Falsch|Aus)$/i, 'private privat'],
  [/^0[./]0[./]00$/, 'anniversary jahrestag birthday geburtstag'],
  [
    /^(SMTP|EX)$/,
    'emailtype email2type email3type emailtyp email2typ email3typ',
  ],
]);
