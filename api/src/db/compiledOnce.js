const isChoice = (value) => value === undefined || typeof value === 'boolean';

/**
 * For the few queries that nearly every request makes, where building the SQL costs more than running it. Gives
 * `(db, ...values) => rows`. `build` sees booleans and undefined as they are, and a blank in place of any other value.
 */
export function compiledOnce(build) {
  const variants = new Map();
  return async (db, ...values) => {
    const choices = values.map((value) => (isChoice(value) ? String(value) : '')).join();
    if (!variants.has(choices)) {
      const blanks = values.map((value, place) => (isChoice(value) ? value : Symbol(place)));
      variants.set(choices, build(db, ...blanks).compile());
    }
    const query = variants.get(choices);
    const filled = (parameter) => (typeof parameter === 'symbol' ? values[parameter.description] : parameter);
    return (await db.executeQuery({ ...query, parameters: query.parameters.map(filled) })).rows;
  };
}
