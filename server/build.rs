fn main() {
    // `sqlx::migrate!` embeds the directory but cannot detect a new file by itself.
    println!("cargo:rerun-if-changed=migrations");
}
