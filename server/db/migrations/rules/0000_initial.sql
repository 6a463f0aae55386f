CREATE TABLE "told_windows" (
	"device_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"spans" json NOT NULL,
	"written_at" timestamp with time zone NOT NULL,
	CONSTRAINT "told_windows_device_id_subject_pk" PRIMARY KEY("device_id","subject")
);
--> statement-breakpoint
ALTER TABLE "told_windows" ADD CONSTRAINT "told_windows_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;