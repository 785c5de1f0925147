// Draws the fields of any admin form. services/forms/values.js says what a field is.
import { getIn } from "formik";
import { useState } from "react";
import { View } from "react-native";
import { useView } from "../../hooks/queue/useWork";
import { applies, formValues } from "../../services/forms/values";
import { currentView } from "../../src/stores/workStore";
import {
	Button,
	Card,
	Chips,
	errorOf,
	Field,
	IconButton,
	Labelled,
	Row,
	Section,
	Stack,
	Txt,
} from "../ui";
import ListField from "../ui/ListField";
import RefField from "./RefField";

const LINES_AT_ONCE = 20;
const WHOLE_ROW = { width: "100%" };
const PART_OF_ROW = { flexGrow: 1, flexShrink: 1, flexBasis: 280 };
const PART_OF_LINE = { ...PART_OF_ROW, flexBasis: 150 };
const WIDE_TYPES = ["choices", "refs", "texts", "lines", "group"];

const KEYBOARDS = {
	number: { inputMode: "decimal" },
	day: { placeholder: "Optional, YYYY-MM-DD" },
	password: { secureTextEntry: true, autoComplete: "new-password" },
};

function Choice({ form, name, label, hint, options }) {
	return (
		<Labelled label={label} hint={hint} error={errorOf(form, name, label)}>
			<Chips
				label={label}
				options={options}
				value={getIn(form.values, name)}
				onChange={(value) => form.setFieldValue(name, value)}
			/>
		</Labelled>
	);
}

function Flag({ form, name, label, hint }) {
	const checked = Boolean(getIn(form.values, name));
	return (
		<Card flush>
			<Row
				title={label}
				detail={hint}
				{...{ label, checked }}
				onPress={() => form.setFieldValue(name, !checked)}
			/>
		</Card>
	);
}

function Lines({ form, name, label, hint, noun, fields, implied }) {
	const lines = getIn(form.values, name);
	// A long document opens at its end, where lines are added.
	const [hidden, setHidden] = useState(Math.max(0, lines.length - LINES_AT_ONCE));
	const setLines = (next) => form.setFieldValue(name, next);
	const addLine = () => {
		const earlier =
			lines.length > 0
				? lines
				: (implied?.(form.values, currentView()) ?? []).map((line) => formValues(fields, line));
		setLines([...earlier, formValues(fields)]);
	};
	const card = (line, index) => (
		<Card key={index} role="group" aria-label={`${label} ${index + 1}`}>
			<Stack row align="flex-start">
				<Stack grow>
					<FormFields inLine form={form} fields={fields} path={`${name}.${index}`} />
				</Stack>
				<Stack gap="xs" align="center">
					<Txt bold size="small" tone="soft">{`${index + 1}`}</Txt>
					<IconButton
						icon="trash-outline"
						label={`Remove ${noun} ${index + 1}`}
						onPress={() => setLines(lines.filter((other) => other !== line))}
					/>
				</Stack>
			</Stack>
		</Card>
	);
	return (
		<Labelled label={label} hint={hint} error={errorOf(form, name, label)}>
			<Stack>
				{hidden > 0 && (
					<Button
						title={`Show earlier ${noun}s (${hidden})`}
						onPress={() => setHidden(Math.max(0, hidden - LINES_AT_ONCE))}
					/>
				)}
				{lines.slice(hidden).map((line, index) => card(line, hidden + index))}
				<Button icon="add" tone="accent" title={`Add ${noun}`} onPress={addLine} />
			</Stack>
		</Labelled>
	);
}

const Group = ({ form, name, label, fields }) => (
	<Section title={label}>
		<FormFields form={form} fields={fields} path={name} />
	</Section>
);

function Typed({ form, name, label, hint, type, optional, input, inLine }) {
	return (
		<Field
			{...{ form, name, label, hint }}
			placeholder={optional ? "Optional" : undefined}
			// A scanner ends a lot with Enter, which must not save a document halfway through.
			{...(inLine && { onSubmitEditing: undefined })}
			{...KEYBOARDS[type]}
			{...input}
		/>
	);
}

const CONTROLS = {
	flag: Flag,
	choice: Choice,
	choices: Choice,
	ref: RefField,
	refs: RefField,
	texts: ListField,
	lines: Lines,
	group: Group,
};

/** `path` leads to the part of the form's values that these fields belong to. */
export default function FormFields({ form, fields, path, inLine }) {
	const view = useView();
	const values = path ? getIn(form.values, path) : form.values;
	function draw(field) {
		const Control = CONTROLS[field.type] ?? Typed;
		const unit = field.unit?.(values, view);
		const part = inLine && field.table !== "products" ? PART_OF_LINE : PART_OF_ROW;
		return (
			<View
				key={field.name}
				style={field.wide || WIDE_TYPES.includes(field.type) ? WHOLE_ROW : part}
			>
				<Control
					{...field}
					form={form}
					inLine={inLine}
					name={path ? `${path}.${field.name}` : field.name}
					label={unit ? `${field.label} (${unit})` : field.label}
					hint={typeof field.hint === "function" ? field.hint(values, view) : field.hint}
				/>
			</View>
		);
	}
	return (
		<Stack row wrap gap={inLine ? "md" : "lg"} align="flex-start">
			{fields.filter((field) => applies(field, values, view)).map(draw)}
		</Stack>
	);
}
