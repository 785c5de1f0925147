/* React Native's defaults for the bare elements. Inside :where(), any other style overrides them. */
:where(.box) {
	box-sizing: border-box;
	display: flex;
	flex-direction: column;
	flex-shrink: 0;
	align-content: flex-start;
	min-width: 0;
	min-height: 0;
	border: 0 solid;
}

:where(.scroll) {
	flex: 1 1 auto;
	overflow: hidden auto;
}

:where(.tap) {
	align-items: stretch;
	margin: 0;
	padding: 0;
	background: none;
	cursor: pointer;
	touch-action: manipulation;
}

.tap:disabled {
	cursor: auto;
}

.tap:enabled:active,
[data-press]:active {
	opacity: 0.6;
}

:where(.words) {
	box-sizing: border-box;
	margin: 0;
	font:
		1em -apple-system,
		BlinkMacSystemFont,
		"Segoe UI",
		Roboto,
		Helvetica,
		Arial,
		sans-serif;
	text-align: start;
	unicode-bidi: plaintext;
	white-space: pre-wrap;
	overflow-wrap: break-word;
}

:where(.line) {
	max-width: 100%;
	overflow: hidden;
	text-overflow: ellipsis;
	white-space: nowrap;
}

:where(.lines) {
	display: -webkit-box;
	max-width: 100%;
	overflow: clip;
	-webkit-box-orient: vertical;
}

/* A double tap would select a word, and keep the focus from the wedge. */
@media (pointer: coarse) {
	.words {
		user-select: none;
	}
}
