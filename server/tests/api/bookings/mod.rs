mod listing;
mod mileage;
mod records;
mod status;
