// The QR code that gives a phone this server and company.
import { connectCode } from "../../services/server/access";
import { Banner, Card, QrCode, Section, Stack, Txt } from "../ui";

const OWN_MACHINE = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\]|0\.0\.0\.0)(:|$)/;
// On a phone, a row's only flexible child wraps by its least width, and not by its basis.
const WORDS = { flex: 1, minWidth: 220 };

export default function ConnectCard({ session: { address, company } }) {
	return (
		<Section title="Connect a phone">
			<Card>
				<Stack row wrap gap="lg">
					<QrCode code={connectCode(address, company.serverName)} size={132} />
					<Stack style={WORDS}>
						<Txt>Scan this on the first screen of the app. A camera opens it in the browser.</Txt>
						<Txt
							selectable
							tone="soft"
						>{`Address: ${address}\nServer name: ${company.serverName}`}</Txt>
					</Stack>
				</Stack>
				{OWN_MACHINE.test(address) && (
					<Banner
						tone="warn"
						text="A phone cannot reach this address"
						detail="Start the server with --host 0.0.0.0, and open this page by the computer's network address."
					/>
				)}
			</Card>
		</Section>
	);
}
