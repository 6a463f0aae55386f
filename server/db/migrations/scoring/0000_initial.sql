CREATE TABLE "forecast_claims" (
	"station_id" text NOT NULL,
	"round" timestamp with time zone NOT NULL,
	"lead_hours" smallint NOT NULL,
	"hour" timestamp with time zone NOT NULL,
	"region" text NOT NULL,
	"claimed" jsonb NOT NULL,
	CONSTRAINT "forecast_claims_station_id_round_lead_hours_pk" PRIMARY KEY("station_id","round","lead_hours")
);
--> statement-breakpoint
CREATE TABLE "region_scores" (
	"region" text PRIMARY KEY NOT NULL,
	"scored_at" timestamp with time zone NOT NULL,
	"tallies" jsonb NOT NULL
);
--> statement-breakpoint
CREATE INDEX "forecast_claims_hour_index" ON "forecast_claims" USING btree ("hour");