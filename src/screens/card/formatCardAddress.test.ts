import { createMethodContent, MethodContent } from '../../domain/method';
import { formatCardAddress } from './formatCardAddress';

const MUNICH = { street: 'Lindenweg 4', city: 'München', postcode: '80331' };

function formatParts(parts: Partial<MethodContent>, homeCountryCode = 'US') {
  return formatCardAddress(
    createMethodContent('address', parts),
    homeCountryCode,
  );
}

test('orders an address by its country', () => {
  expect(formatParts({ ...MUNICH, country: 'Germany' })).toBe(
    'Lindenweg 4\n80331 München\nGermany',
  );
});

test('orders an address without a country by the home country', () => {
  expect(formatParts(MUNICH, 'DE')).toBe('Lindenweg 4\n80331 München');
});

test('shows a state once', () => {
  expect(
    formatParts({
      city: 'Austin',
      region: 'TX',
      postcode: '78701',
      country: 'USA',
    }),
  ).toBe('Austin, TX 78701\nUSA');
});

test('keeps a region that the postal format omits', () => {
  expect(formatParts({ ...MUNICH, region: 'Bayern', country: 'Germany' })).toBe(
    'Lindenweg 4\n80331 München\nBayern, Germany',
  );
});

test('shows an address that is only a country', () => {
  expect(formatParts({ country: 'Peru' })).toBe('Peru');
});
