// Registries of native modules in which any module and any method exists, and calls are recorded.

// Optional modules, for which a release build or a library has a fallback.
const ABSENT =
	/PlatformLocalStorage|SQLiteDB|FeatureFlags|NativePerformance|(Intersection|Mutation)Observer|IdleCallbacks|Reanimated|Worklets|^UIManager$|UnimoduleProxy|DevSettings|ExpoGo|ExpoUpdates|DevLauncher/;

// These are called with every task, request or save, and no test asks about them.
const UNRECORDED = /Cxx$|^(Networking|WebSocketModule|RNCAsyncStorage|ExpoCrypto)$/;

const isMethodName = (name) => /^[a-z]/.test(name);

/** `target`, with each member that it lacks made on first use. */
export const withAnyMember = (target, make) =>
	new Proxy(target, {
		get(_, name, receiver) {
			const isOwn = name in target || typeof name !== "string" || /^(then|__\w+)$/.test(name);
			return isOwn ? Reflect.get(target, name, receiver) : (target[name] = make(name));
		},
	});

/**
 * `known` has the members that do something, by module. `makeMember(name, module)` makes the rest.
 * A test's `device.answers[module][method]` comes before both, and `device.calls` lists each call.
 */
export function moduleRegistry(device, known, makeMember) {
	function recorded(module, method, standIn) {
		return (...args) => {
			if (!UNRECORDED.test(module)) device.calls.push({ module, method, args });
			return (device.answers[module]?.[method] ?? standIn)(...args);
		};
	}
	function memberOf(module, name) {
		const isKnown = name in (known[module] ?? {});
		const member = isKnown ? known[module][name] : makeMember(name, module);
		const isMethod = typeof member === "function" && isMethodName(name);
		return isMethod ? recorded(module, name, member) : member;
	}
	return withAnyMember({}, (module) =>
		ABSENT.test(module) ? null : withAnyMember({}, (name) => memberOf(module, name)),
	);
}
