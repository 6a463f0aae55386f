CREATE TABLE "alert_events" (
	"id" text PRIMARY KEY NOT NULL,
	"revision" bigserial NOT NULL,
	"event" json NOT NULL,
	"ended_at" timestamp with time zone,
	"done" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_polls" (
	"source" text PRIMARY KEY NOT NULL,
	"checked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zone_outlines" (
	"zone" text PRIMARY KEY NOT NULL,
	"polygons" json NOT NULL,
	"drawn" json NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL
);
