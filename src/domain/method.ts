import { z } from 'zod';
import { isBlank, joinParts } from './text';

export const METHOD_KINDS = ['phone', 'email', 'url', 'address'] as const;
export type MethodKind = (typeof METHOD_KINDS)[number];

export const methodContentSchema = z.object({
  kind: z.enum(METHOD_KINDS),
  label: z.string(),
  /** The phone number, e-mail address or URL. Empty for an address. */
  value: z.string(),
  street: z.string(),
  city: z.string(),
  region: z.string(),
  postcode: z.string(),
  country: z.string(),
  preferred: z.boolean(),
});
export type MethodContent = z.infer<typeof methodContentSchema>;

export const methodPayloadSchema = methodContentSchema.extend({
  contactId: z.string(),
  order: z.number(),
});
export type MethodPayload = z.infer<typeof methodPayloadSchema>;

export interface ContactMethod extends MethodPayload {
  id: string;
  updatedAt: number;
}

export function createMethodContent(
  kind: MethodKind,
  values: Partial<MethodContent> = {},
): MethodContent {
  return {
    kind,
    label: values.label ?? '',
    value: values.value ?? '',
    street: values.street ?? '',
    city: values.city ?? '',
    region: values.region ?? '',
    postcode: values.postcode ?? '',
    country: values.country ?? '',
    preferred: values.preferred ?? false,
  };
}

/** Returns the value of `method`, or all parts of its address, on one line. */
export function formatMethodValue(method: MethodContent): string {
  if (method.kind !== 'address') {
    return method.value;
  }
  const { street, city, region, postcode, country } = method;
  return joinParts(
    [...street.split('\n'), city, joinParts([region, postcode], ' '), country],
    ', ',
  );
}

export function isMethodBlank(method: MethodContent): boolean {
  return isBlank(formatMethodValue(method));
}

export function isValidEmail(text: string): boolean {
  return /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/.test(text);
}

/**
 * Returns `methods` in their order with exactly one preferred method of each kind: the newest flagged
 * one, else the first. Concurrent edits can leave two flagged, or none.
 */
export function resolvePreferredMethods(
  methods: ContactMethod[],
): ContactMethod[] {
  const orderedMethods = [...methods].sort(
    (first, second) =>
      first.order - second.order || (first.id < second.id ? -1 : 1),
  );
  const preferredByKind: Partial<Record<MethodKind, ContactMethod>> = {};
  for (const method of orderedMethods) {
    const current = preferredByKind[method.kind];
    if (
      !current ||
      (method.preferred &&
        (!current.preferred || method.updatedAt > current.updatedAt))
    ) {
      preferredByKind[method.kind] = method;
    }
  }
  return orderedMethods.map(method => {
    const preferred = preferredByKind[method.kind] === method;
    return preferred === method.preferred ? method : { ...method, preferred };
  });
}

/** Returns the first flagged method of `kind`, else the first of `kind`. */
export function findPreferredMethod<Method extends MethodContent>(
  methods: Method[],
  kind: MethodKind,
): Method | undefined {
  return (
    methods.find(method => method.kind === kind && method.preferred) ??
    methods.find(method => method.kind === kind)
  );
}
