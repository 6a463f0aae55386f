CREATE TABLE "nowcast_runs" (
	"region" text PRIMARY KEY NOT NULL,
	"inputs" text NOT NULL,
	"data" "bytea" NOT NULL,
	"unpacked_bytes" integer NOT NULL
);
