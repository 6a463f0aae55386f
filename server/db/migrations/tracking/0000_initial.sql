CREATE TABLE "tracking_crossings" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"crossings" json NOT NULL
);
