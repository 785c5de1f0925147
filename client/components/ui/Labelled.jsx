// An icon and a label above a control, and its hint or error below.
import Icon from "./Icon";
import Stack from "./Stack";
import Txt from "./Txt";

export default function Labelled({ icon, label, hint, error, children }) {
	return (
		<Stack gap="xs">
			<Stack row>
				{icon && <Icon name={icon} size={16} tone="accent" />}
				<Txt bold size="small" tone="soft">
					{label}
				</Txt>
			</Stack>
			{children}
			{Boolean(error) && (
				<Txt role="alert" size="small" tone="rose">
					{error}
				</Txt>
			)}
			{Boolean(hint) && !error && (
				<Txt size="small" tone="soft">
					{hint}
				</Txt>
			)}
		</Stack>
	);
}
