// Why a file was refused, by row and column, and the questions that would settle its doubts.
import { toCsv } from "../../../rules/csv";
import { cellText } from "../../../rules/refusals/files";
import { saveCsv } from "../../services/device/paper";
import { Button, Card, Pill, Row, Section, Txt } from "../ui";
import DownloadButton from "./DownloadButton";
import { readingText } from "./readingText";

const MOST_SHOWN = 50;

function Question({ question, onAnswer }) {
	return (
		<Card tone="amber">
			<Txt bold size="strong">{`What does ${question.text} mean?`}</Txt>
			<Txt size="small" tone="soft">
				{`${cellText(question)}. Your answer holds for the whole file.`}
			</Txt>
			{Object.entries(question.readings).map(([way, value]) => (
				<Button key={way} title={readingText(value)} onPress={() => onAnswer(way)} />
			))}
		</Card>
	);
}

export default function ImportErrors({ errors, questions, onAnswer }) {
	const saveAll = () => saveCsv("import-errors.csv", toCsv(["row", "column", "message"], errors));
	return (
		<>
			{Object.entries(questions).map(([option, question]) => (
				<Question
					key={option}
					question={question}
					onAnswer={(way) => onAnswer({ [option]: way })}
				/>
			))}
			<Section title="Errors" aside={<Pill plain tone="rose" text={errors.length} />}>
				<Card flush role="alert">
					{errors.slice(0, MOST_SHOWN).map((error, index) => (
						<Row
							key={index}
							icon="alert-circle-outline"
							tone="rose"
							title={cellText(error)}
							detail={error.message}
						/>
					))}
				</Card>
				{errors.length > MOST_SHOWN && (
					<DownloadButton title={`Save the list of ${errors.length} errors`} save={saveAll} />
				)}
			</Section>
		</>
	);
}
