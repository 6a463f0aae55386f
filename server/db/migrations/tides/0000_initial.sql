CREATE TABLE "tide_station_lists" (
	"provider" text PRIMARY KEY NOT NULL,
	"read_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tide_stations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"region" text,
	"country" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"noaa" text,
	"harmonics" json,
	"words" text NOT NULL,
	"provider" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "tide_stations_by_latitude" ON "tide_stations" USING btree ("lat");