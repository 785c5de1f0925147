// The settings of a connected scale: its id, the format that it speaks, and those of its cable.
import { SCALE_FORMATS } from "../../../rules/scaleLines";
import { Chips, Input, Labelled, Section, Select, Stack } from "../ui";

const BAUD_RATES = [600, 1200, 2400, 4800, 9600, 19_200, 38_400];
const FRAMES = [
	{ value: "8N1", label: "8 bits, no parity" },
	{ value: "7E1", label: "7 bits, even parity" },
	{ value: "7O1", label: "7 bits, odd parity" },
	{ value: "8E1", label: "8 bits, even parity" },
	{ value: "8O1", label: "8 bits, odd parity" },
];

export default function ScaleSetup({ setup, onChange }) {
	const byCable = setup.connection === "cable";
	const formats = Object.entries(SCALE_FORMATS)
		.filter(([, { request }]) => request || !byCable)
		.map(([value, { label }]) => ({ value, label }));

	function chooseFormat(format) {
		const { baudRate = setup.baudRate, frame = setup.frame } = SCALE_FORMATS[format];
		onChange({ format, baudRate, frame });
	}

	return (
		<Section title="Settings">
			<Stack gap="lg">
				<Labelled label="Scale id" hint="Its code under Admin, Scales, if it is listed there.">
					<Input
						label="Scale id"
						maxLength={40}
						value={setup.scaleId}
						onChangeText={(scaleId) => onChange({ scaleId })}
					/>
				</Labelled>
				<Labelled label="Format" hint="MT-SICS is Mettler Toledo's, and SBI is Sartorius's.">
					<Chips label="Format" options={formats} value={setup.format} onChange={chooseFormat} />
				</Labelled>
				{byCable && (
					<Labelled label="Baud rate">
						<Select
							label="Baud rate"
							options={BAUD_RATES.map((rate) => ({ value: String(rate), label: String(rate) }))}
							value={String(setup.baudRate)}
							onChange={(rate) => onChange({ baudRate: Number(rate) })}
						/>
					</Labelled>
				)}
				{byCable && (
					<Labelled label="Data bits and parity">
						<Select
							label="Data bits and parity"
							options={FRAMES}
							value={setup.frame}
							onChange={(frame) => onChange({ frame })}
						/>
					</Labelled>
				)}
			</Stack>
		</Section>
	);
}
