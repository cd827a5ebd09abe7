CREATE TABLE clients (
    id BINARY(16) NOT NULL PRIMARY KEY,
    company_id BINARY(16) NOT NULL,
    name VARCHAR(120) NOT NULL,
    phone VARCHAR(30) NOT NULL,
    phone_digits VARCHAR(15) NOT NULL,
    email VARCHAR(254),
    document_id VARCHAR(40),
    notes TEXT,
    created_at DATETIME(6) NOT NULL,
    -- The list order, followed by the column that lets a search reject a client from the index.
    KEY clients_by_name (company_id, name, id, phone_digits),
    FOREIGN KEY (company_id) REFERENCES companies (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
