CREATE TABLE password_resets (
    user_id BINARY(16) NOT NULL,
    code CHAR(8) NOT NULL,
    expires_at DATETIME(6) NOT NULL,
    mailed_at DATETIME(6) NOT NULL,
    PRIMARY KEY (user_id, code),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
