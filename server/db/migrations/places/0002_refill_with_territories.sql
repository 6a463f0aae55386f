-- The server fills an empty index from its packages at start.
TRUNCATE "towns", "town_names", "zip_codes";
