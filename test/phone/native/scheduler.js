// The queue in which React's deferred work waits on a phone: one task a turn, the urgent first.

const PRIORITIES = {
	unstable_ImmediatePriority: 1,
	unstable_UserBlockingPriority: 2,
	unstable_NormalPriority: 3,
	unstable_LowPriority: 4,
	unstable_IdlePriority: 5,
};

export function runtimeScheduler(app) {
	const waiting = [];
	let running = null;

	function enqueue(task) {
		waiting.push(task);
		waiting.sort((a, b) => a.priority - b.priority);
		app.later(runNext);
		return task;
	}

	function runNext() {
		const task = waiting.shift();
		if (task.cancelled) return;
		running = task;
		task.callback = task.callback(false);
		running = null;
		if (typeof task.callback === "function") enqueue(task);
	}

	return {
		...PRIORITIES,
		unstable_scheduleCallback: (priority, callback) => enqueue({ priority, callback }),
		unstable_cancelCallback: (task) => void (task.cancelled = true),
		unstable_getCurrentPriorityLevel: () => running?.priority ?? PRIORITIES.unstable_NormalPriority,
		unstable_shouldYield: () => false,
		unstable_requestPaint() {},
		unstable_now: () => performance.now(),
	};
}
