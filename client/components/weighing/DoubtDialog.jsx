// Asks once before something doubtful is booked.
import { useState } from "react";
import { LIMITS } from "../../../rules/limits";
import { Dialog } from "../layout";
import { Button, Input, Labelled, Stack, Txt } from "../ui";

/**
 * `doubts` are as in services/weighing/doubts.js. `choices` are `{title, onPress(reason)}`, the main
 * one first. With `asksReason`, they wait for one.
 */
export default function DoubtDialog({
	doubts,
	choices,
	decline,
	asksReason,
	scan,
	onClose,
	children,
}) {
	const [reason, setReason] = useState("");
	const [first, ...others] = doubts;
	const [main, ...lesser] = choices;
	const why = asksReason && !reason.trim() && "Give a reason";
	const choose = ({ onPress }) => onPress(asksReason ? reason.trim() : undefined);
	const fill = doubts.some(({ danger }) => danger) ? "rose" : "amber";
	const footer = (
		<Stack>
			{lesser.map((choice) => (
				<Button key={choice.title} title={choice.title} why={why} onPress={() => choose(choice)} />
			))}
			<Stack row align="stretch">
				<Button grow title={decline} onPress={onClose} />
				<Button grow main fill={fill} title={main.title} why={why} onPress={() => choose(main)} />
			</Stack>
		</Stack>
	);
	return (
		<Dialog title={first.title} scan={scan} footer={footer} onClose={onClose}>
			<Txt>{first.text}</Txt>
			{others.map(({ title, text }) => (
				<Stack key={text} gap="none">
					<Txt bold>{title}</Txt>
					<Txt>{text}</Txt>
				</Stack>
			))}
			{asksReason && (
				<Labelled label="Reason">
					<Input
						label="Reason"
						scans="all"
						autoCapitalize="sentences"
						maxLength={LIMITS.note}
						value={reason}
						onChangeText={setReason}
					/>
				</Labelled>
			)}
			{children}
		</Dialog>
	);
}
