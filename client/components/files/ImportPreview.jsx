// What a checked file would change.
import { plural } from "../../../rules/text";
import { Banner, Card, Pill, Row, Section, Stack, Txt } from "../ui";
import { readingText } from "./readingText";

const orBlank = (value) => (value === null || value === "" ? "blank" : value);

function Change({ row, isNew, title, cells }) {
	const lines = cells.map(({ column, from, to }) =>
		isNew ? `${column}: ${to}` : `${column}: ${orBlank(from)} → ${orBlank(to)}`,
	);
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
	const { created, updated, unchanged, archived, changes, ignoredColumns, readAs } = preview;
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
			{ignoredColumns.length > 0 && (
				<Banner
					tone="warn"
					text={`${plural(ignoredColumns.length, "column")} left out`}
					detail={ignoredColumns.join(", ")}
				/>
			)}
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
					{unlisted > 0 && <Txt tone="soft">{`And ${plural(unlisted, "more row")}.`}</Txt>}
				</Section>
			)}
		</>
	);
}
