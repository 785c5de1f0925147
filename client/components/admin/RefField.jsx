// A formik field that refers to other records, which are searched for or scanned.
import { getIn } from "formik";
import { useMemo, useState } from "react";
import { sortedBy } from "../../../rules/text";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { useView } from "../../hooks/queue/useWork";
import { nameIn } from "../../services/admin/names";
import DueLocations from "../counting/DueLocations";
import { Chooser, LocationChooser, ProductChooser } from "../layout";
import { Button, errorOf, Icon, IconButton, Labelled, Stack, Touchable, Txt } from "../ui";

const MOST_SHOWN = 30;

const describe = ({ code, name, kind }) => ({ title: code, detail: name ?? kind });

function CodeChooser({ table, ...chooser }) {
	const rows = useView((view) => view[table]);
	const items = useMemo(() => {
		const inUse = rows.all().filter(({ archived }) => !archived);
		return sortedBy(inUse, ({ code }) => code);
	}, [rows]);
	return <Chooser items={items} describe={describe} {...chooser} />;
}

const CHOOSERS = {
	products: { Picker: ProductChooser, kind: "product", noun: "product" },
	locations: { Picker: LocationChooser, kind: "location", noun: "location" },
	containers: { Picker: CodeChooser, kind: "container", noun: "container" },
	workCenters: { Picker: CodeChooser, kind: "workCenter", noun: "work center" },
};

function RefChooser({ table, title, onChoose, onClose }) {
	const { Picker, kind, noun } = CHOOSERS[table];
	function choose({ id }) {
		onChoose(id);
		onClose();
	}
	return (
		<Picker
			{...(Picker === CodeChooser && { table })}
			title={title}
			empty={`No ${noun}s yet`}
			scan={{ prompt: `Scan a ${noun}`, on: { [kind]: (match) => choose(match[kind]) } }}
			onChoose={choose}
			onClose={onClose}
		/>
	);
}

function OneRef({ id, table, label, optional, invalid, onOpen, onChange }) {
	const styles = useStyles();
	const text = useView((view) => nameIn(view, table, id));
	return (
		<Stack row gap="xs">
			<Touchable
				label={`${label}: ${text ?? "none"}`}
				onPress={onOpen}
				style={[styles.box, invalid && styles.invalid]}
			>
				<Txt size="strong" tone={text ? "text" : "soft"} lines={2} style={styles.text}>
					{text ?? (optional ? "Optional" : "Choose")}
				</Txt>
				<Icon name="search-outline" size={18} />
			</Touchable>
			{Boolean(optional && id) && (
				<IconButton icon="close-circle" label={`Clear ${label}`} onPress={() => onChange("")} />
			)}
		</Stack>
	);
}

function ManyRefs({ ids, table, sets, onOpen, onChange }) {
	const view = useView();
	const [shown, setShown] = useState(MOST_SHOWN);
	return (
		<Stack row wrap>
			{ids.slice(-shown).map((id) => (
				<Button
					key={id}
					icon="close"
					title={nameIn(view, table, id)}
					label={`Remove ${nameIn(view, table, id)}`}
					onPress={() => onChange(ids.filter((other) => other !== id))}
					style={{ maxWidth: "100%" }}
				/>
			))}
			{ids.length > shown && (
				<Button title={`${ids.length - shown} more`} onPress={() => setShown(ids.length)} />
			)}
			<Button icon="add" tone="accent" title={`Add ${CHOOSERS[table].noun}`} onPress={onOpen} />
			{sets?.(view).map((set) => (
				<Button
					key={set.title}
					icon="add"
					tone="accent"
					title={set.title}
					onPress={() => onChange([...ids, ...set.ids])}
				/>
			))}
			{ids.length > 1 && <Button title="Remove all" onPress={() => onChange([])} />}
		</Stack>
	);
}

/** With a list as its value it takes several. `sets(view)` then offers `{title, ids}` to add at once. */
export default function RefField({ form, name, label, hint, table, optional, sets, offersDue }) {
	const [choosing, setChoosing] = useState(false);
	const value = getIn(form.values, name);
	const many = Array.isArray(value);
	const error = errorOf(form, name, label);
	const onChange = (next) => form.setFieldValue(name, many ? [...new Set(next)] : next);
	const control = { table, onChange, onOpen: () => setChoosing(true) };
	return (
		<Labelled label={label} hint={hint} error={error}>
			{many ? (
				<ManyRefs ids={value} sets={sets} {...control} />
			) : (
				<OneRef id={value} label={label} optional={optional} invalid={error} {...control} />
			)}
			{offersDue && <DueLocations ids={value} onChange={onChange} />}
			{choosing && (
				<RefChooser
					table={table}
					title={label}
					onChoose={(id) => onChange(many ? [...value, id] : id)}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Labelled>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	box: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		minHeight: TOUCH.least,
		paddingHorizontal: SPACE.md,
		backgroundColor: colors.raised,
		borderWidth: 1,
		borderRadius: RADIUS.lg,
		borderColor: colors.line,
	},
	invalid: { borderColor: colors.tones.rose.ink },
	text: { flex: 1 },
}));
