CREATE TABLE "live_activities" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"place_id" text,
	"started_at" timestamp with time zone,
	"update_due_at" timestamp with time zone NOT NULL,
	"token" text,
	"ended_token" text
);
--> statement-breakpoint
ALTER TABLE "live_activities" ADD CONSTRAINT "live_activities_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;