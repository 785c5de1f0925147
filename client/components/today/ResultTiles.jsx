// The four totals of the chosen days.
import {
	durationText,
	massText,
	NO_FIGURE,
	outputText,
	scrapText,
	yieldText,
} from "../../services/today/words";
import { FIGURES } from "./figures";
import { Tile, Tiles } from "./Tile";

const orNone = (values) => (values.length > 0 ? values : ["None"]);

const contentsOf = (total) => ({
	output: { values: orNone(total.output.map(outputText)) },
	yield: { values: [yieldText(total)], note: total.yieldPct !== null && massText(total) },
	scrap: { values: orNone(total.scrap.map(scrapText)) },
	paused: { values: [durationText(total.pausedMs)] },
});

/** Until `total` is there, the tiles keep their places. */
export default function ResultTiles({ total, onOpen }) {
	const contents = total && contentsOf(total);
	return (
		<Tiles>
			{["output", "yield", "scrap", "paused"].map((figure) => (
				<Tile
					key={figure}
					icon={FIGURES[figure].icon}
					name={FIGURES[figure].name}
					values={[NO_FIGURE]}
					{...contents?.[figure]}
					onPress={() => onOpen({ figure })}
				/>
			))}
		</Tiles>
	);
}
