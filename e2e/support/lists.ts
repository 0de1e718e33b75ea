import type { Page } from '@playwright/test';
import type { ContactContent } from '../../src/domain/contact';
import type { RouteParams } from '../../src/navigation/routes';

/** Opens a screen directly, for a test whose subject is not the way there. */
export async function navigateTo<Route extends keyof RouteParams>(
  page: Page,
  route: Route,
  params?: RouteParams[Route],
): Promise<void> {
  await page.evaluate(
    target => window.kithbookDev.navigate(target.route, target.params),
    { route: route as keyof RouteParams, params: params as object | undefined },
  );
}

/** Creates an empty list, opens its table and returns its id. */
export async function createList(page: Page, name = 'Work'): Promise<string> {
  const listId = await page.evaluate(
    listName => window.kithbookDev.createList(listName),
    name,
  );
  await navigateTo(page, 'Table', { listId });
  return listId;
}

/** Creates the list "Work" with invented contacts, the same in every run, opens its table and returns its id. */
export async function loadSampleList(
  page: Page,
  contactCount = 200,
): Promise<string> {
  const listId = await page.evaluate(
    count => window.kithbookDev.loadSampleList(count),
    contactCount,
  );
  await navigateTo(page, 'Table', { listId });
  return listId;
}

/** Adds contacts to the list without the editor, and returns their ids. */
export function addContacts(
  page: Page,
  listId: string,
  contacts: Partial<ContactContent>[],
): Promise<string[]> {
  return page.evaluate(
    input => window.kithbookDev.addContacts(input.listId, input.contacts),
    { listId, contacts },
  );
}
