// Handlers that the system may call while no screen is open. They must exist as the bundle loads.
export {}; // SLOT
