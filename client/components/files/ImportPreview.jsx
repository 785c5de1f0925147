// What a checked file would change.
import { plural } from "../../../rules/text";
import { Banner, Card, Pill, Row, Section, Stack, Txt } from "../ui";
import { readingText } from "./readingText";

const orBlank = (value) => (value === null || value === "" ? "blank" : value);

function LeftOut({ noun, names = [] }) {
	if (names.length === 0) return null;
	const text = `${plural(names.length, noun)} left out`;
	return <Banner tone="warn" text={text} detail={names.join(", ")} />;
}

function Change({ row, isNew, title, cells, moreCells }) {
	const lines = cells.map(({ column, from, to }) =>
		isNew ? `${column}: ${to}` : `${column}: ${orBlank(from)} → ${orBlank(to)}`,
	);
	if (moreCells > 0) lines.push(`And ${moreCells} more`);
	return (
		<Row
			icon={isNew ? "add-circle-outline" : "create-outline"}
			tone={isNew ? "emerald" : "amber"}
			title={title}
			detail={[`Row ${row} · ${isNew ? "New" : "Changed"}`, ...lines].join("\n")}
		/>
	);
}

export default function ImportPreview({ preview }) {
	const { created, updated, unchanged, archived, changes, readAs } = preview;
	if (created + updated === 0) {
		return <Banner tone="info" text="The file has no rows" detail="Add them under its header." />;
	}
	const unlisted = created + updated - unchanged - changes.length;
	return (
		<>
			<Stack row wrap>
				<Pill plain tone="emerald" text={`${created} new`} />
				<Pill plain tone="amber" text={`${updated - unchanged} changed`} />
				<Pill plain tone="slate" text={`${unchanged} unchanged`} />
			</Stack>
			<LeftOut noun="sheet" names={preview.ignoredSheets} />
			<LeftOut noun="column" names={preview.ignoredColumns} />
			{readAs.map(({ text, value }) => (
				<Banner key={text} tone="info" text={`${text} is read as ${readingText(value)}`} />
			))}
			{archived > 0 && (
				<Banner tone="info" text={`${plural(archived, "archived record")} will stay archived`} />
			)}
			{changes.length > 0 && (
				<Section title="What will change">
					<Card flush>
						{changes.map((change) => (
							<Change key={change.row} {...change} />
						))}
					</Card>
					{unlisted > 0 && <Txt tone="soft">{`And ${unlisted} more.`}</Txt>}
				</Section>
			)}
		</>
	);
}
