// One variable a statement. ESLint's own `one-var` lets `const [a, b] = [1, 2]` pass.

const noPairedArrays = {
	meta: { fixable: "code", messages: { split: "Declare one variable a statement." } },
	create: (context) => ({
		"VariableDeclarator[id.type='ArrayPattern'][init.type='ArrayExpression']"(node) {
			const { id, init, parent } = node;
			const textOf = (part) => context.sourceCode.getText(part);
			const isPlain = (part) => part && !/^(Rest|Spread)Element|AssignmentPattern/.test(part.type);
			const canSplit =
				["Program", "BlockStatement"].includes(parent.parent.type) &&
				parent.declarations.length === 1 &&
				id.elements.length === init.elements.length &&
				[...id.elements, ...init.elements].every(isPlain);
			const declaration = (name, i) =>
				`${parent.kind} ${textOf(name)} = ${textOf(init.elements[i])};`;
			const fix = (fixer) => fixer.replaceText(parent, id.elements.map(declaration).join("\n"));
			context.report({ node, messageId: "split", fix: canSplit ? fix : null });
		},
	}),
};

export const oneVariable = {
	plugins: { local: { rules: { "no-paired-arrays": noPairedArrays } } },
	rules: { "one-var": ["error", "never"], "local/no-paired-arrays": "error" },
};
