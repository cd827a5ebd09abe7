mod input;
mod lock;
mod mileage;
mod model;
mod read;
mod search;
mod selection;
mod status;
mod status_change;
mod write;

use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::{
    lock::{LockedBooking, lock_booking},
    model::Booking,
    selection::{BookingSelection, SortOrder},
    status::{BookingStatus, StatusEvent, list_status_events},
};
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(read::list_bookings, write::create_booking))
        .routes(routes!(read::get_booking, write::update_booking, write::delete_booking))
        .routes(routes!(status_change::change_booking_status))
}
