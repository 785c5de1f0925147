// A QR code, black on white in either theme, as scanners need it.
import { memo } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { RADIUS, SPACE } from "../../constants/theme";
import { useLook } from "../../hooks/ui/useLook";

function QrCode({ code, size = 160, margin = SPACE.md }) {
	const { colors } = useLook();
	const frame = {
		padding: margin,
		borderRadius: Math.min(margin, RADIUS.md),
		backgroundColor: colors.paper,
	};
	return (
		<View role="img" aria-label={`QR code ${code}`} style={frame}>
			<QRCode value={code} size={size} color={colors.print} backgroundColor={colors.paper} />
		</View>
	);
}

export default memo(QrCode);
