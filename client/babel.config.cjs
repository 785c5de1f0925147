// By default the React Compiler reads a callback's `order.id` while rendering, and so crashes where
// the callback only ever runs once there is an order.
const environment = { enableTreatFunctionDepsAsConditional: true };

module.exports = { presets: [["babel-preset-expo", { "react-compiler": { environment } }]] };
