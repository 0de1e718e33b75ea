import type { SqlValue } from '../../platform/SqlDriver';

/** A piece of a statement with the values of its `?` placeholders. */
export class SqlFragment {
  constructor(readonly text: string, readonly parameters: SqlValue[] = []) {}
}

/** Template tag that binds each interpolated value as a parameter and splices in each fragment. */
export function buildSql(
  strings: TemplateStringsArray,
  ...values: (SqlValue | SqlFragment)[]
): SqlFragment {
  let text = strings[0];
  const parameters: SqlValue[] = [];
  values.forEach((value, index) => {
    const fragment =
      value instanceof SqlFragment ? value : new SqlFragment('?', [value]);
    text += fragment.text + strings[index + 1];
    parameters.push(...fragment.parameters);
  });
  return new SqlFragment(text, parameters);
}

export function joinSql(
  fragments: SqlFragment[],
  separator: string,
): SqlFragment {
  return new SqlFragment(
    fragments.map(fragment => fragment.text).join(separator),
    fragments.flatMap(fragment => fragment.parameters),
  );
}
