export const VEHICLE_TITLE = 'Blue hatchback handover';
export const MOVE_IN_TITLE = 'Maple Street move-in';
export const MOVE_OUT_TITLE = 'Maple Street move-out';
export const PARCEL_TITLE = 'Desk lamp delivery';
