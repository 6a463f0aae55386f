CREATE TABLE "device_places" (
	"device_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"band" smallint NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"kinds" smallint NOT NULL,
	"zones" text[],
	CONSTRAINT "device_places_device_id_place_id_pk" PRIMARY KEY("device_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"secret_hash" "bytea" NOT NULL,
	"platform" text NOT NULL,
	"token" text,
	"uses" text[] NOT NULL,
	"registration" json NOT NULL,
	"registered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "push_outbox" (
	"precedence" smallint NOT NULL,
	"id" bigserial NOT NULL,
	"device_id" uuid NOT NULL,
	"key" text NOT NULL,
	"place_ids" text NOT NULL,
	"rank" integer NOT NULL,
	"message" json NOT NULL,
	"raised_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"attempts" smallint DEFAULT 0 NOT NULL,
	CONSTRAINT "push_outbox_precedence_id_pk" PRIMARY KEY("precedence","id")
);
--> statement-breakpoint
CREATE TABLE "push_records" (
	"device_id" uuid NOT NULL,
	"key" text NOT NULL,
	"place_id" text NOT NULL,
	"rank" integer NOT NULL,
	"forget_at" timestamp with time zone NOT NULL,
	"told_in" uuid NOT NULL,
	CONSTRAINT "push_records_device_id_key_place_id_pk" PRIMARY KEY("device_id","key","place_id")
);
--> statement-breakpoint
CREATE TABLE "push_reviews" (
	"due_at" timestamp with time zone NOT NULL,
	"device_id" uuid NOT NULL,
	"ticket" bigserial NOT NULL,
	CONSTRAINT "push_reviews_due_at_device_id_pk" PRIMARY KEY("due_at","device_id")
);
--> statement-breakpoint
CREATE INDEX "device_places_by_position" ON "device_places" USING btree ("band","lon","device_id","lat","kinds");--> statement-breakpoint
CREATE INDEX "device_places_by_zone" ON "device_places" USING gin ("zones") WHERE zones is not null;