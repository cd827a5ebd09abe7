mod deletion;
mod passwords;
mod sessions;
mod signup;
mod throttling;
