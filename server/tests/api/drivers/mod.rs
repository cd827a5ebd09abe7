mod access;
mod invites;
mod records;
