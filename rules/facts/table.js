// Rows by key, with indexes built on first use. A fork shares its parent's rows and keeps only
// its own changes, so that one scan costs the same with 20 products or 20,000.

const NONE = Object.freeze([]);
const MOST_CHANGES = 2000;

/** Rows and their indexes. In a layer of changes, a null row is a removed one. */
class Layer {
	#indexes = new Map();

	constructor(definition, rows) {
		this.definition = definition;
		this.rows = rows;
	}

	#file(name, key, row, isIn) {
		if (!row) return;
		const index = this.#indexes.get(name);
		const values = this.definition.indexes[name](row);
		for (const value of Array.isArray(values) ? values : [values]) {
			if (!index.has(value)) index.set(value, new Set());
			if (isIn) index.get(value).add(key);
			else index.get(value).delete(key);
		}
	}

	keysBy(name, value) {
		if (!this.#indexes.has(name)) {
			this.#indexes.set(name, new Map());
			for (const [key, row] of this.rows) this.#file(name, key, row, true);
		}
		return this.#indexes.get(name).get(value) ?? NONE;
	}

	set(key, row) {
		for (const name of this.#indexes.keys()) {
			this.#file(name, key, this.rows.get(key), false);
			this.#file(name, key, row, true);
		}
		this.rows.set(key, row);
	}
}

export class Table {
	#base;
	#changes;
	#all = null;

	/** `definition` is `{keyOf(row), keep(row), indexes: {name: (row) => value or values}}`. */
	constructor(definition, rows = []) {
		this.definition = definition;
		const kept = rows.filter(definition.keep);
		this.#base = new Layer(definition, new Map(kept.map((row) => [definition.keyOf(row), row])));
		this.#changes = new Layer(definition, new Map());
	}

	get(key) {
		const changed = this.#changes.rows.get(key);
		return changed === undefined ? this.#base.rows.get(key) : (changed ?? undefined);
	}

	#select(baseKeys, changedKeys) {
		const changed = this.#changes.rows;
		const rows = [];
		for (const key of baseKeys) if (!changed.has(key)) rows.push(this.#base.rows.get(key));
		for (const key of changedKeys) if (changed.get(key)) rows.push(changed.get(key));
		return rows;
	}

	/** Every row, in no set order. The array is shared: copy it before sorting. */
	all() {
		return (this.#all ??= this.#select(this.#base.rows.keys(), this.#changes.rows.keys()));
	}

	/** The rows whose index `name` has this value, in no set order. */
	by(name, value) {
		return this.#select(this.#base.keysBy(name, value), this.#changes.keysBy(name, value));
	}

	/** A copy that may be changed with `put` until it is handed out. */
	fork() {
		const fork = new Table(this.definition);
		fork.#base = this.#base;
		fork.#changes = new Layer(this.definition, new Map(this.#changes.rows));
		return fork;
	}

	put(row) {
		this.#all = null;
		this.#changes.set(this.definition.keyOf(row), this.definition.keep(row) ? row : null);
	}

	/** A table with these rows put in, folded flat once its changes have piled up. */
	merged(rows) {
		const fork = this.fork();
		for (const row of rows) fork.put(row);
		return fork.#changes.rows.size > MOST_CHANGES ? new Table(this.definition, fork.all()) : fork;
	}
}
