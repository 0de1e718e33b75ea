import type { MethodContent, MethodKind } from './method';

export const METHOD_KIND_NAMES: Record<MethodKind, string> = {
  phone: 'Phone',
  email: 'E-mail',
  url: 'Website',
  address: 'Address',
};

export const SUGGESTED_LABELS: Record<MethodKind, string[]> = {
  phone: ['Mobile', 'Work', 'Home', 'Main', 'Fax', 'Other'],
  email: ['Work', 'Home', 'School', 'Other'],
  url: ['Work', 'Home', 'Profile', 'Other'],
  address: ['Home', 'Work', 'Other'],
};

/** Returns the first suggested label of `kind` that none of `methods` has. */
export function suggestLabel(
  kind: MethodKind,
  methods: MethodContent[],
): string {
  const isUnused = (label: string) =>
    !methods.some(method => method.kind === kind && method.label === label);
  return SUGGESTED_LABELS[kind].find(isUnused) ?? 'Other';
}

/** Returns the label of `method`, or the name of its kind when it has none. */
export function getMethodLabel(method: MethodContent): string {
  return method.label || METHOD_KIND_NAMES[method.kind];
}
