CREATE TABLE "station_hours" (
	"station_id" text NOT NULL,
	"hour" timestamp with time zone NOT NULL,
	"minutes_off" smallint NOT NULL,
	"report" jsonb NOT NULL,
	CONSTRAINT "station_hours_station_id_hour_pk" PRIMARY KEY("station_id","hour")
);
--> statement-breakpoint
CREATE INDEX "station_hours_hour_index" ON "station_hours" USING btree ("hour");