// A phone has no serial port. serialPort.web.js is the browser's.

export const whyNoSerialPort = () => "A scale's cable needs Chrome or Edge on a computer.";

export const knownPort = async () => null;
export const choosePort = async () => null;
export const listenTo = () => () => {};
