CREATE TABLE "storms" (
	"id" text PRIMARY KEY NOT NULL,
	"storm" json NOT NULL,
	"rank" json,
	"change" json,
	"missing_since" timestamp with time zone
);
