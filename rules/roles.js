// Who may do what. A supervisor has every role.

export const ROLES = ["operator", "picker", "handler", "counter", "supervisor"];

export const hasRole = (roles, role) => roles.includes(role) || roles.includes("supervisor");
