// What a supervisor should know of the server: who is locked out, and when it was last backed up.
import { useServerData } from "../../hooks/admin/useServer";
import { momentText } from "../../services/ui/times";
import { Banner, Txt } from "../ui";

const EVERY_MS = 30_000;

const useUpkeep = () => useServerData("/upkeep", {}, { refetchInterval: EVERY_MS }).data;

export function BlockedMembers() {
	const names = useUpkeep()?.blocked.map(({ name }) => name) ?? [];
	if (names.length === 0) return null;
	return (
		<Banner
			tone="warn"
			text={`Blocked after wrong passwords: ${names.join(", ")}`}
			detail="It ends in five minutes, or when you set a new password under Members."
		/>
	);
}

export function LastBackup() {
	const backups = useUpkeep()?.backups;
	if (!backups) return null;
	const text = backups.lastAt
		? `Last backup: ${momentText(backups.lastAt)}`
		: "No backup has been made yet";
	return <Txt tone="soft">{text}</Txt>;
}
