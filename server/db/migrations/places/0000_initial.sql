CREATE TABLE "town_names" (
	"key" text COLLATE "C" NOT NULL,
	"town_id" integer NOT NULL,
	"area" text NOT NULL,
	"population" integer NOT NULL,
	"is_own_name" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "towns" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"area" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"elevation_m" integer,
	"time_zone" text NOT NULL,
	"population" integer NOT NULL,
	"is_neighbourhood" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "zip_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"area" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE INDEX "town_names_by_key" ON "town_names" USING btree ("key");--> statement-breakpoint
CREATE INDEX "city_names_by_key" ON "town_names" USING btree ("key") WHERE population >= 50000;--> statement-breakpoint
CREATE INDEX "towns_by_position" ON "towns" USING gist (point("lon", "lat"));