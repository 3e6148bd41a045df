import pg from 'pg';

const MOST_PREPARED = 250;
const MOST_VALUES = 60;

// The best way to fill a page depends on how common its filter values are, so those are planned each time.
const isWorthPreparing = (text, values) =>
  values.length > 0 && values.length <= MOST_VALUES && !text.includes(' limit $');

/** A newer server copy has migrated a table from under a prepared statement. */
export const isOutdatedPlan = (error) => error.code === '0A000' && error.routine === 'RevalidateCachedQuery';

/** A connection that prepares the statements which it repeats, since parsing and planning cost more than most do to run. */
export const clientWith = ({ patienceMs }) =>
  class extends pg.Client {
    #names = new Map();

    #nameOf(text, values) {
      if (!this.#names.has(text) && this.#names.size < MOST_PREPARED && isWorthPreparing(text, values)) {
        this.#names.set(text, `statement_${this.#names.size}`);
      }
      return this.#names.get(text);
    }

    async query(text, values = []) {
      const name = this.#nameOf(text, values);
      // pg's own query_timeout would hand the connection back to the pool still busy, its transaction open.
      const timer = patienceMs && setTimeout(() => this.end(), patienceMs);
      try {
        return await super.query(name ? { name, text } : text, values);
      } catch (error) {
        if (isOutdatedPlan(error)) await this.end();
        throw error;
      } finally {
        clearTimeout(timer);
      }
    }
  };
