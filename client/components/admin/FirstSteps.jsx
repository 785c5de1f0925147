// The checklist that leads an empty company to its first released order.
import { useNavigation } from "@react-navigation/native";
import { useView } from "../../hooks/queue/useWork";
import { Card, Pill, Row, Section } from "../ui";

const create = (kind) => ["Record", { kind, id: "new" }];

/** A step is done once its table has more rows than a new company's. */
const STEPS = [
	{
		title: "Add locations",
		detail: "Where material and finished goods lie",
		table: "locations",
		to: create("locations"),
	},
	{
		title: "Add a work center",
		detail: "Where operators register",
		table: "workCenters",
		to: create("work-centers"),
	},
	{
		title: "Add products",
		detail: "Components first, then what they make",
		table: "products",
		to: create("products"),
	},
	{
		title: "Enter opening stock",
		detail: "What there is of each component",
		table: "stockLines",
		to: ["SetStock"],
	},
	{
		title: "Add an operator",
		detail: "Or run the first order yourself",
		table: "people",
		atStart: 1,
		to: create("memberships"),
	},
	{
		title: "Release the first order",
		detail: "Then print its label, or open the Kanban board",
		table: "orders",
		to: create("production-orders"),
	},
];

export default function FirstSteps() {
	const navigation = useNavigation();
	const view = useView();
	const done = STEPS.filter(({ table, atStart = 0 }) => view[table].all().length > atStart);
	return (
		<Section title="First steps" aside={<Pill plain text={`${done.length} of ${STEPS.length}`} />}>
			<Card flush>
				{STEPS.map((step) => (
					<Row
						key={step.title}
						icon={done.includes(step) ? "checkmark-circle" : "ellipse-outline"}
						tone={done.includes(step) ? "emerald" : "accent"}
						label={done.includes(step) ? `${step.title}: done` : step.title}
						title={step.title}
						detail={step.detail}
						onPress={() => navigation.navigate(...step.to)}
					/>
				))}
			</Card>
		</Section>
	);
}
