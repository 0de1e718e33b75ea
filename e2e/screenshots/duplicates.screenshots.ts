import { createMethodContent } from '../../src/domain/method';
import {
  addContacts,
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  navigateTo,
  runTableAction,
  test,
} from '../support';

const createPhone = (value: string) =>
  createMethodContent('phone', { label: 'Mobile', value });
const createEmail = (value: string) =>
  createMethodContent('email', { label: 'Work', value });

const MEI = {
  givenName: 'Mei',
  familyName: 'Chen',
  company: 'Harbor Dental',
  methods: [createEmail('mei@harbor.example')],
};
const CONTACTS = [
  MEI,
  MEI,
  {
    givenName: 'Renée',
    familyName: 'Tallis',
    company: 'Northgate Dental',
    title: 'Practice manager',
    notesRich: '**2027-01-08 09:30** Wants the renewal quote.',
    methods: [
      createPhone('+44 7700 900123'),
      createEmail('renee@northgate.example'),
    ],
  },
  {
    givenName: 'R.',
    familyName: 'Tallis',
    company: 'Kiln Street Pottery and Ceramics Workshop',
    notesRich: 'Sings in the choir.',
    methods: [createPhone('07700 900123'), createEmail('rt@kiln.example')],
  },
  ...Array.from({ length: 21 }, (_, index) => ({
    givenName: `Colleague ${index + 1}`,
    methods: [createPhone('(512) 555-0100')],
  })),
];

describeEachWidth(() => {
  test('duplicates and Recently deleted', async ({ page }) => {
    const listId = await createList(page);
    await navigateTo(page, 'Duplicates', { listId });
    await captureScreen(page, 'duplicates-empty');
    await addContacts(page, listId, CONTACTS);
    await expect(page.getByRole('button', { name: 'Merge all' })).toBeVisible();
    await captureScreen(page, 'duplicates-default');
    await page.getByRole('button', { name: 'Merge…' }).last().click();
    await captureScreen(page, 'merge-default');
    await page.getByRole('button', { name: 'Merge contacts' }).click();
    await page.getByRole('button', { name: 'Merge all' }).click();
    await page.getByRole('button', { name: 'Merge', exact: true }).click();
    await expect(page.getByText('Merged 1 exact match')).toBeVisible();
    await page
      .getByRole('button', { name: 'Back', exact: true })
      .last()
      .click();
    await runTableAction(page, 'Recently deleted');
    await captureScreen(page, 'deleted-default');
    await page
      .getByRole('button', { name: 'Actions for all deleted contacts' })
      .click();
    await page.getByRole('menuitem', { name: 'Restore all' }).click();
    await expect(page.getByText('Nothing deleted lately')).toBeVisible();
    await captureScreen(page, 'deleted-empty');
  });
});
