import times from 'lodash/times';
import { getValueKind, listOperators } from '../../../src/domain/conditions';
import {
  ContactContent,
  createContactContent,
} from '../../../src/domain/contact';
import type { CustomValue, FieldType } from '../../../src/domain/customField';
import type { ListSchema } from '../../../src/domain/list';
import {
  createMethodContent,
  METHOD_KINDS,
  MethodContent,
} from '../../../src/domain/method';
import {
  Condition,
  DEFAULT_VIEW_STATE,
  OPERATORS,
  ViewState,
} from '../../../src/domain/view';
import { SeededRandom } from '../../sampleData/SeededRandom';

// Few fragments, so that random texts often match and tie. Most are special to LIKE, GLOB, SQL or JSON.
const TEXT_FRAGMENTS = [
  ...'aabbzAÉéŁß%_*?[]^\'"\\,-(1250 😀语\uffee\0\n\x1f',
  'e\u0301',
  'no',
  '2027-03',
];
const PHONE_FRAGMENTS = [...'1255 0()-+.x'];
const NUMBERS = [-10, -0.5, 0, 1, 2, 10, 12.5, 250, 3_000_000_000];
const DATES = ['1999-12-31', '2027-01-11', '2027-03-13', '2027-03-14'];
const FORMATTED_VALUES = ['12.50', '2.00', '3,000', 'Mar 14, 2027', '1/11/27'];
const TIMES = ['00:00:00.000', '09:30:00.000', '23:59:59.999'];
export const CHOICES = ['b', 'Á', 'a b', 'a, z', '*'];

/** Random contacts and view states. `schema` may name fields and groups that are deleted later. */
export class RandomViewData extends SeededRandom {
  constructor(seed: number, private readonly schema: ListSchema) {
    super(seed);
  }

  createContact(): ContactContent {
    return createContactContent({
      givenName: this.createText(2),
      middleName: this.createText(1),
      familyName: this.createText(2),
      company: this.createText(3),
      title: this.createText(3),
      notesRich: this.createText(12),
      methods: times(this.getInteger(0, 5), () => this.createMethod()),
      groupIds: this.getSubset(this.schema.groups).map(group => group.id),
      custom: Object.fromEntries(
        this.schema.customFields
          .filter(() => this.getBoolean(0.75))
          .map(field => [field.id, this.createCustomValue(field.type)]),
      ),
    });
  }

  /** Returns `view` after one thing that a user can do. */
  changeView(view: ViewState): ViewState {
    const typeCharacter = () => ({
      quickText: view.quickText + this.createSearchText(1),
    });
    const replaceConditions = () => ({
      quickText: '',
      advancedSearch: {
        match: this.getElement(['all', 'any'] as const),
        conditions: times(this.getInteger(0, 3), () => this.createCondition()),
      },
    });
    const createChanges = this.getElement<() => Partial<ViewState>>([
      typeCharacter,
      typeCharacter,
      replaceConditions,
      replaceConditions,
      () => ({ quickText: [...view.quickText].slice(0, -1).join('') }),
      () => ({ ...DEFAULT_VIEW_STATE, quickText: this.createSearchText(3) }),
      () => ({
        quickText: this.createSearchText(2),
        quickFieldKey: this.getElement(this.schema.fields).key,
      }),
      () => ({ quickText: this.getElement(FORMATTED_VALUES) }),
      () => ({ groupId: this.getElement(this.schema.groups).id }),
      () => ({ markedOnly: !view.markedOnly }),
      () => ({ ...DEFAULT_VIEW_STATE, sortLevels: view.sortLevels }),
      () => ({
        ...DEFAULT_VIEW_STATE,
        sortLevels: times(this.getInteger(1, 5), () => ({
          fieldKey: this.getElement(this.schema.fields).key,
          direction: this.getElement(['asc', 'desc'] as const),
        })),
      }),
    ]);
    return { ...view, ...createChanges() };
  }

  private getSubset<Element>(elements: Element[]): Element[] {
    return elements.filter(() => this.getBoolean(0.5));
  }

  private createText(maxLength: number, fragments = TEXT_FRAGMENTS): string {
    return times(this.getInteger(0, maxLength), () =>
      this.getElement(fragments),
    ).join('');
  }

  private createSearchText(maxLength: number): string {
    const fragments = this.getBoolean(0.3) ? PHONE_FRAGMENTS : TEXT_FRAGMENTS;
    return (
      this.getElement(fragments) + this.createText(maxLength - 1, fragments)
    );
  }

  private createMethod(): MethodContent {
    const kind = this.getElement(METHOD_KINDS);
    const preferred = this.getBoolean(0.4);
    if (kind === 'address') {
      const [street, city, region, postcode, country] = times(5, () =>
        this.createText(2),
      );
      const parts = { street, city, region, postcode, country };
      return createMethodContent(kind, { ...parts, preferred });
    }
    const value =
      kind === 'phone'
        ? this.createText(6, PHONE_FRAGMENTS)
        : this.createText(3);
    return createMethodContent(kind, { value, preferred });
  }

  private createCustomValue(type: FieldType): CustomValue {
    switch (type) {
      case 'number':
        return this.getElement(NUMBERS);
      case 'date':
        return this.getElement(DATES);
      case 'datetime':
        return new Date(
          `${this.getElement(DATES)}T${this.getElement(TIMES)}`,
        ).toISOString();
      case 'bool':
        return this.getBoolean(0.5);
      case 'single':
        return this.getElement(CHOICES);
      case 'multi':
        return this.getSubset(CHOICES);
      default:
        return this.createText(3);
    }
  }

  private createCondition(): Condition {
    const { key: fieldKey, type } = this.getElement(this.schema.fields);
    const op = this.getElement(
      this.getBoolean(0.95) ? listOperators(type) : OPERATORS,
    );
    const value = {
      none: '',
      text: this.createSearchText(2),
      number: String(this.getElement(NUMBERS)),
      date: this.getElement(DATES),
      bool: String(this.getBoolean(0.5)),
      choice: this.getElement(CHOICES),
      group: this.getElement(this.schema.groups).id,
    }[getValueKind(type, op)];
    return { fieldKey, op, value };
  }
}
